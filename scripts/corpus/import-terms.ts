import { z } from 'zod';

import { UI_LANGUAGES } from '@contracts/languages';
import { schoolSchema } from '@contracts/sources';

import { FIQH_PUBLISHER, localizedTextSchema } from './import-fiqh';
import type { Entry } from './imported-data';
import type { SourceFiles } from './source-files';

const definitionSchema = z.object({
  id: z.string().regex(/^[a-z0-9_]+$/),
  def: localizedTextSchema,
});
const generalTermsSchema = z.array(definitionSchema.extend({ latin: z.string(), ar: z.string() }));
const schoolTermsSchema = z.object({ school: schoolSchema, terms: z.array(definitionSchema) });

export function importTerms(files: SourceFiles): Entry[] {
  const attribution = files.credit ?? FIQH_PUBLISHER;
  const schoolDefinitions = files.listFileNames(/^terms\/(?!general)/).flatMap((fileName) => {
    const { school, terms } = files.readFile(fileName, schoolTermsSchema);
    return terms.map((term) => ({ school, ...term }));
  });
  const terms = files
    .listFileNames(/^terms\/general/)
    .flatMap((fileName) => files.readFile(fileName, generalTermsSchema));

  return terms.flatMap(({ id, latin: term, ar: arabic, def }) =>
    UI_LANGUAGES.flatMap((language): Entry | [] => {
      const definition = def[language];
      if (!definition) return [];
      const schoolReferences = schoolDefinitions
        .filter((candidate) => candidate.id === id)
        .map(({ school, def: notes }) => ({ school, note: notes[language] ?? null, works: [] }));
      return {
        language,
        source: { kind: 'term', id: `term:${id}`, language, term, arabic, definition, attribution },
        details: { footnotes: null, commentary: null, schoolReferences },
        searchFields: { title: `${term}\n${arabic}`, text: '', commentary: '' },
      };
    }),
  );
}
