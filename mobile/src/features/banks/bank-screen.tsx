import { bankLabelOf, type LinkedBank } from '@family/core';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { useBanks } from './use-banks';

/** The ways to move the owner's own money in and out, and their banks. */
export function BankScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('bank.title')}>
      <CardList>
        <LinkRow
          to="/bank/add"
          badge={{ icon: 'add' }}
          title={t('bank.add')}
          subtitle={t('bank.addText')}
        />
        <LinkRow
          to="/bank/withdraw"
          badge={{ icon: 'bank' }}
          title={t('bank.withdraw')}
          subtitle={t('bank.withdrawText')}
        />
        <LinkRow
          to="/jars"
          badge={{ icon: 'jar' }}
          title={t('jars.save')}
          subtitle={t('jars.about')}
        />
        <LinkRow
          to="/receive"
          badge={{ icon: 'receive' }}
          title={t('bank.getPaid')}
          subtitle={t('bank.getPaidText')}
        />
      </CardList>
      <Loaded query={useBanks()}>
        {({ items }) =>
          items.length > 0 && (
            <>
              <Heading>{t('bank.yours')}</Heading>
              <BankList banks={items} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

export function BankList({ banks: items }: { banks: LinkedBank[] }) {
  const { t } = useTranslation();
  return (
    <CardList>
      {items.map((bank) => (
        <LinkRow
          key={bank.id}
          to={`/bank/${bank.id}`}
          badge={{ icon: 'bank', tone: stateTones[bank.state] }}
          title={bankLabelOf(bank)}
          subtitle={t(`bank.states.${bank.state}`)}
        />
      ))}
      <LinkRow to="/bank/link" badge={{ icon: 'add' }} title={t('bank.link')} />
    </CardList>
  );
}

const stateTones = { proving: 'notice', proved: 'good', failed: 'trouble' } as const;
