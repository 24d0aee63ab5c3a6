/** Android also opens Google's answer as a link. Following it would close the screen that is waiting for it. */
export const redirectSystemPath = ({ path }: { path: string }): string | null =>
  path.includes(':/oauthredirect') ? null : path;
