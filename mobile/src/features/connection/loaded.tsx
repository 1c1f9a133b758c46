import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, wasRefused } from '../../api/failures';
import { Button } from '../../ui/button';
import { Message, Skeleton } from '../../ui/placeholders';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children?: (data: Data) => ReactNode;
}

/** Renders a query's data, even if stale. Without data, shows the error or a skeleton. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children?.(query.data);
  if (!query.error) return <Skeleton />;
  if (wasRefused(query.error, 'not_found')) return <NotFound />;
  return (
    <Message icon="alert" tone="notice" title={describeFailure(t, query.error)}>
      <Button
        kind="second"
        label={t('actions.tryAgain')}
        busy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </Message>
  );
}

export function NotFound() {
  const { t } = useTranslation();
  return <Message icon="search" title={t('refusals.not_found')} />;
}
