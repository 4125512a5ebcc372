import { z } from 'zod';

/** openFDA gives every field as an array of strings; other tools re-save one as a string or null. */
const textListSchema = z
  .union([z.array(z.string()), z.string().transform(text => [text])])
  .nullish()
  .transform(texts =>
    (texts ?? [])
      .map(text => text.normalize().replace(/\s+/g, ' ').trim())
      .filter(text => text !== ''),
  );

const sectionSchema = textListSchema.transform(texts => texts.join(' '));

const labelRecordSchema = z.object({
  set_id: textListSchema,
  effective_time: z.coerce.string().optional(),
  openfda: z
    .object({
      generic_name: textListSchema,
      substance_name: textListSchema,
      brand_name: textListSchema,
      route: textListSchema,
      spl_set_id: textListSchema,
    })
    .nullish(),
  indications_and_usage: sectionSchema,
  dosage_and_administration: sectionSchema,
  boxed_warning: sectionSchema,
  warnings_and_cautions: sectionSchema,
  warnings: sectionSchema,
  drug_interactions: sectionSchema,
  ask_doctor_or_pharmacist: sectionSchema,
});

export type LabelRecord = z.infer<typeof labelRecordSchema>;

/** The wrappers in which common download scripts store a record. */
const wrapperSchema = z.union([
  z.object({ record: z.looseObject({}) }).transform(({ record }) => record),
  z
    .object({ sections: z.looseObject({}), openfda_meta: z.looseObject({}) })
    .transform(({ sections, openfda_meta }) => ({ ...sections, openfda: openfda_meta })),
]);

export type LabelParseResult = { label: LabelRecord; setId: string } | { error: string };

export function parseLabelRecord(value: unknown): LabelParseResult {
  const result = labelRecordSchema.safeParse(wrapperSchema.safeParse(value).data ?? value);
  if (!result.success) {
    const paths = result.error.issues.map(issue => issue.path.join('.') || 'the record');
    return { error: `${paths.join(', ')} has the wrong type` };
  }
  const setId = result.data.set_id[0] ?? result.data.openfda?.spl_set_id[0];
  return setId === undefined ? { error: 'set_id is missing' } : { label: result.data, setId };
}
