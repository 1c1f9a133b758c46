import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../ui/field';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { isOptionFound } from '../../ui/select';
import { Heading } from '../../ui/text';
import { usePlaces, type Place } from './places';
import { PriceLink } from './price-link';

export function ChoosePlace({ onChoose }: { onChoose: (place: Place) => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // A country is listed once, with its own currency. The form also offers euros to the UK.
  const found = usePlaces().filter(
    (place, index, all) =>
      isOptionFound(place, query) &&
      all.findIndex(({ country }) => country === place.country) === index,
  );

  return (
    <Screen title={t('recipients.add')} action={<PriceLink />}>
      <Heading>{t('recipients.whereTo')}</Heading>
      <SearchField label={t('recipients.searchCountries')} value={query} onChangeText={setQuery} />
      {found.length === 0 && <Message icon="search" title={t('recipients.notServed', { query })} />}
      <CardList>
        {found.map((place) => (
          <ListRow
            key={place.value}
            badge={place.badge}
            title={place.label}
            subtitle={place.detail}
            onPress={() => onChoose(place)}
          />
        ))}
      </CardList>
    </Screen>
  );
}
