import { buffer } from 'node:stream/consumers';
import { getDrugTextSections, type DrugBody, type Language } from '@senda/domain';
import PDFDocument from 'pdfkit';
import { STARTER_DRUGS } from '../../data/drugs';
import { storeCentreFile } from '../../src/modules/attachments/service';
import { writeCentreData } from '../../src/modules/content/centreWrite';
import type { Services } from '../../src/services';

const DRUG_ID = 'capecitabine';
const SECTIONS = [
  ['leaflet', { en: 'About this drug', es: 'Sobre este medicamento' }],
  ['precautions', { en: 'Precautions', es: 'Precauciones' }],
  ['interactions', { en: 'Interactions', es: 'Interacciones' }],
] as const;

function renderLeaflet(drug: DrugBody, language: Language): Promise<Buffer> {
  const sections = getDrugTextSections(drug, language);
  const document = new PDFDocument({ size: 'A4', margin: 56, lang: language });
  document.font('Helvetica-Bold', 24).text(drug.name[language]);
  for (const [section, title] of SECTIONS) {
    document.font('Helvetica-Bold', 14).moveDown(0.6).text(title[language]).moveDown(0.3);
    document.font('Helvetica', 11).text(sections[section].join('\n'), { paragraphGap: 5 });
  }
  document.end();
  return buffer(document);
}

/** Publishes a second version of capecitabine with a PDF leaflet. The other drugs keep their text. */
export async function publishDemoLeaflet(
  services: Services,
  centreId: string,
  pharmacistId: string,
): Promise<void> {
  const drug = STARTER_DRUGS.find(({ key }) => key === DRUG_ID);
  if (!drug) {
    throw new Error(`STARTER_DRUGS has no entry with key ${DRUG_ID}`);
  }
  const storeLeaflet = async (language: Language): Promise<string> => {
    const content = await renderLeaflet(drug.body, language);
    const fileName = `${drug.body.name[language]}.pdf`;
    const metadata = {
      kind: 'pdf',
      mimeType: 'application/pdf',
      fileName,
      sizeBytes: content.length,
    } as const;
    return (await storeCentreFile(services, centreId, { content, metadata })).id;
  };
  const leafletFileIds = { en: await storeLeaflet('en'), es: await storeLeaflet('es') };
  await writeCentreData(services, centreId, ({ transaction, contentVersion, now }) =>
    transaction.contentVersion.create({
      data: {
        ...drug,
        body: { ...drug.body, leafletFileIds },
        centreId,
        version: 2,
        contentVersion,
        publishedAt: now,
        publishedById: pharmacistId,
      },
    }),
  );
}
