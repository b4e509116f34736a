import { type RawBuilder, sql } from 'kysely';

/** Phones type a curly apostrophe, and desk keyboards a straight one. */
function normalizeText(text: RawBuilder<unknown>): RawBuilder<string> {
  return sql`translate(lower(${text}), ${'’'}, ${"'"})`;
}

/** True if each space-separated word of `search` occurs in one of `columns`, in any letter case. */
export function matchWords(search: string, columns: readonly string[]): RawBuilder<boolean> {
  if (search === '') return sql`true`;
  const references = columns.map((column) => sql.ref(column));
  const text = normalizeText(sql`concat_ws(' ', ${sql.join(references)})`);
  const conditions = search
    .split(' ')
    .map((word) => sql`strpos(${text}, ${normalizeText(sql.val(word))}) > 0`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}
