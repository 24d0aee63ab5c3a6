export const TABS = [
  { route: 'index', href: '/', label: 'navigation.timeline', icon: 'align-left' },
  { route: 'around', href: '/around', label: 'navigation.around', icon: 'sun' },
  { route: 'tips', href: '/tips', label: 'navigation.tips', icon: 'star' },
  { route: 'groups', href: '/groups', label: 'navigation.groups', icon: 'grid' },
  { route: 'friends', href: '/friends', label: 'navigation.friends', icon: 'users' },
] as const;

/** Pages that belong to a tab without being under its path. */
export const TAB_OF_PAGE: Record<string, (typeof TABS)[number]['href']> = {
  '/crossings': '/',
  '/festivals': '/around',
  '/cities': '/tips',
  '/group-trips': '/groups',
  '/join': '/groups',
  '/invite': '/friends',
};
