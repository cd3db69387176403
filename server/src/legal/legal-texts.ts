import {
  legalPages,
  legalTextsSchema,
  type LegalPage,
  type LegalSummary,
  type LegalTexts,
} from '@yuzhny-stol/contract';
import { eq, sql } from 'drizzle-orm';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { legalTexts } from '../database/tables/legal';
import type { SharedAnswer } from '../platform/answers';
import { jsonBytes } from '../platform/json-bytes';
import { oncePer } from '../platform/once-per';

const summaryQuery = oncePer((db: Database) =>
  db
    .select({
      name: legalTexts.name,
      support: sql<string>`case ${legalTexts.name} when 'support' then ${legalTexts.text} end`,
    })
    .from(legalTexts)
    .prepare('legal_summary'),
);

export async function readLegalSummary(db: Database): Promise<LegalSummary> {
  const rows = await summaryQuery(db).execute();
  return {
    pages: legalPages.filter((page) => rows.some(({ name }) => name === page)),
    support: rows.find(({ name }) => name === 'support')?.support ?? null,
  };
}

const cachedPage = createAnswerCache<{ text: string | null }>();

export function readLegalPage(
  context: Context,
  page: LegalPage,
): SharedAnswer<{ text: string | null }> {
  return cachedPage(context, '*', page, async () => {
    const [row] = await context.db.select().from(legalTexts).where(eq(legalTexts.name, page));
    return { json: jsonBytes({ text: row?.text ?? null }) };
  });
}

export async function editLegalTexts(
  db: Database,
  changes: Partial<LegalTexts>,
): Promise<LegalSummary> {
  await db.transaction(async (tx) => {
    for (const name of legalTextsSchema.keyof().options) {
      const text = changes[name];
      if (text === '') await tx.delete(legalTexts).where(eq(legalTexts.name, name));
      else if (text !== undefined) {
        await tx
          .insert(legalTexts)
          .values({ name, text })
          .onConflictDoUpdate({ target: legalTexts.name, set: { text } });
      }
    }
  });
  return readLegalSummary(db);
}
