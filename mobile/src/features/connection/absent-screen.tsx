import type { ComponentProps } from 'react';
import { Screen } from '../../ui/screen';
import { Loaded, NotFound } from './loaded';

/** Stands in for a screen whose subject is on its way, could not be read, or does not exist. */
export function AbsentScreen({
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
