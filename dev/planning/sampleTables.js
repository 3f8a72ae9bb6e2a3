import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { accessibilityTableSchema } from '@perron/planner/accessibility/accessibilityTable';
import { fareTableSchema } from '@perron/planner/fares/fareTableSchema';
import { tableVersions } from '@perron/server/models/tableVersions';
import { saveTableVersion } from '@perron/server/services/planning/tableVersions';

const SCHEMAS = { fares: fareTableSchema, accessibility: accessibilityTableSchema };

/** Stores each sample table once, so that a table imported later stays current across restarts. */
export async function seedSampleTables(context) {
  for (const [kind, schema] of Object.entries(SCHEMAS)) {
    const text = await readFile(new URL(`../sample/${kind}.json`, import.meta.url), 'utf8');
    const table = schema.parse(JSON.parse(text));
    const storedCount = await context.database.$count(
      tableVersions,
      eq(tableVersions.content, table),
    );
    if (storedCount === 0) await saveTableVersion(context, kind, table);
  }
}
