import type { TFunction } from 'i18next';
import { POCKETS } from '@/core/logic/effects';
import type { Snapshot } from '@/core/models/snapshot';
import type { Steps } from '@/core/steps';
import { fileName } from '@/core/text/fileName';
import type { Formats } from '@/core/text/formats';
import { html, renderPage, tiles } from '../html';
import { budgetSection } from './budgetSection';
import { countsSection } from './countsSection';
import { ledgerSection } from './ledgerSection';
import { netsSection, settlingSection } from './peopleSection';
import { proofSection } from './proofSection';
import { receiptsSection, type InlinePhotos } from './receiptsSection';
import { roundsSection } from './roundsSection';
import { STATEMENT_STYLES } from './statementStyles';
import { wordingFor } from './wording';

export interface StatementOptions {
  madeAt: string;
  /** With these, the statement ends with an appendix of receipts. */
  photos?: InlinePhotos;
}

export function* purseStatement(
  t: TFunction,
  formats: Formats,
  snapshot: Snapshot,
  { madeAt, photos }: StatementOptions,
): Steps<{ name: string; page: string }> {
  const wording = wordingFor(t, formats, snapshot);
  const { figures, money } = wording;
  const { purse, people } = snapshot;

  const summary = tiles([
    { label: t('exports.pdf.balance'), value: money(figures.balance) },
    ...POCKETS.map((pocket) => ({
      label: t(`terms.pocket.${pocket}`),
      value: money(figures[pocket]),
    })),
    { label: t('exports.columns.spent'), value: money(figures.spent) },
  ]);
  const sections = (
    [
      ['settling', people.length > 0 && settlingSection(wording)],
      ['nets', people.length > 0 && netsSection(wording)],
      ['budget', budgetSection(wording)],
      ['rounds', roundsSection(wording)],
      ['ledger', yield* ledgerSection(wording)],
      ['counts', countsSection(wording)],
      ['proof', proofSection(wording)],
      ['receipts', photos && receiptsSection(wording, photos)],
    ] as const
  ).map(
    ([id, content]) =>
      content &&
      html`<section id="${id}">
        <h2>${t(`exports.pdf.sections.${id}`)}</h2>
        ${content}
      </section>`,
  );

  const name = fileName(purse.name, 'pdf', t('exports.pdf.fileLabel'));
  const page = renderPage({
    locale: formats.textLocale,
    name,
    kind: t('exports.pdf.kind'),
    title: purse.name,
    subtitle: t('exports.pdf.subtitle', {
      days: formats.dayRange(purse.startDate, purse.endDate, 'full'),
      currency: purse.currency,
      time: formats.instant(madeAt),
    }),
    styles: STATEMENT_STYLES,
    body: [summary, sections],
  });
  return { name, page };
}
