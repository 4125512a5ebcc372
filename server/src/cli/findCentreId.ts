import type { Services } from '../services';

/** Resolves `--centre`, an id or a name, which may be omitted when the database has one centre. */
export async function findCentreId(
  services: Services,
  centreOption: string | undefined,
): Promise<string> {
  const centres = await services.prisma.centre.findMany({ select: { id: true, name: true } });
  const [centre, ...otherMatches] = centres.filter(
    ({ id, name }) => centreOption === undefined || [id, name].includes(centreOption),
  );
  if (!centre || otherMatches.length > 0) {
    const choices = centres.map(({ id, name }) => `\n  ${id}  ${name}`).join('');
    throw new Error(
      `--centre must identify exactly one of the ${centres.length} centres${choices}`,
    );
  }
  return centre.id;
}
