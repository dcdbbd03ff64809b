import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Field, ListCard, ListRow, Sheet, Text, TextField } from '@/components/ui';
import { CURRENCIES, type Currency } from '@/core/models/currency';
import type { Formats } from '@/core/text/formats';
import { foldText } from '@/core/text/words';
import { useFormats } from '@/i18n/LocaleProvider';

const CRUISING_GROUNDS = 'EUR USD GBP CHF AUD NZD CAD SEK NOK DKK TRY THB XCD XPF'.split(' ');
const MOST_SHOWN = 30;

function findCurrencies(query: string, { currencyName }: Formats): Currency[] {
  const wanted = foldText(query.trim());
  const usual = CRUISING_GROUNDS.flatMap((code) => CURRENCIES.get(code) ?? []);
  if (wanted === '') return usual;
  const exact = CURRENCIES.get(wanted.toUpperCase());
  return [...new Set([...(exact ? [exact] : []), ...usual, ...CURRENCIES.values()])]
    .filter(({ code, name, countries }) =>
      foldText([code, currencyName(code), name, ...countries].join()).includes(wanted),
    )
    .slice(0, MOST_SHOWN);
}

function CurrencyRow({
  code,
  ...row
}: {
  code: string;
  onPress?: () => void;
  chevron?: boolean;
  selected?: boolean;
  'aria-label'?: string;
}): ReactNode {
  const name = useFormats().currencyName(code) ?? CURRENCIES.get(code)?.name ?? code;
  return <ListRow title={name} leading={<Badge label={code} />} {...row} />;
}

interface Props {
  value: string;
  onChange(code: string): void;
  locked?: boolean;
}

export function CurrencyField({ value, onChange, locked }: Props): ReactNode {
  const { t } = useTranslation();
  // Null while the list is closed.
  const [query, setQuery] = useState<string | null>(null);
  const label = t('purses.currency.label');
  const found = findCurrencies(query ?? '', useFormats());

  return (
    <Field label={label} hint={t(locked ? 'problems.currencyLocked' : 'purses.currency.hint')}>
      <ListCard>
        <CurrencyRow
          code={value}
          {...(!locked && {
            chevron: true,
            'aria-label': `${label}: ${value}`,
            onPress: () => setQuery(''),
          })}
        />
      </ListCard>
      {query !== null && (
        <Sheet
          title={label}
          onClose={() => setQuery(null)}
          header={
            <TextField
              label={t('purses.currency.search')}
              icon="search-outline"
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
            />
          }
        >
          {found.length === 0 && <Text tone="muted">{t('purses.currency.none')}</Text>}
          <ListCard>
            {found.map(({ code }) => (
              <CurrencyRow
                key={code}
                code={code}
                selected={code === value}
                onPress={() => {
                  onChange(code);
                  setQuery(null);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Field>
  );
}
