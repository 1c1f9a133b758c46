import type { ComponentProps } from 'react';
import { Screen } from '../../ui/screen';
import { Loaded, NotFound } from './loaded';

/** Shown in place of a screen whose record is loading, failed to load, or does not exist. */
export function MissingRecordScreen({
  title,
  query,
}: {
  title: string;
  query: ComponentProps<typeof Loaded>['query'];
}) {
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => <NotFound />}</Loaded>
    </Screen>
  );
}
