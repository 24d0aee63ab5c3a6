import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Unreachable } from '@/api/errors';
import { Aside } from '@/components/aside';
import { QueryView } from '@/components/query-view';
import type { CityGuide } from './use-city-guide';
import type { Loading } from './use-tips';

interface Props {
  query: Loading<CityGuide>;
  children: (guide: CityGuide) => ReactNode;
}

/** Tips inside a plan. Being offline gets one quiet line, since the rest of the plan still works. */
export function GuideView({ query, children }: Props): ReactElement {
  const { t } = useTranslation();
  if (!query.data && query.error instanceof Unreachable)
    return <Aside icon="wifi-off" text={t('tips.empty.offline')} />;
  return <QueryView query={query}>{children}</QueryView>;
}
