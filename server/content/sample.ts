import { createHash } from 'node:crypto';
import type { Db } from '../base/db/open';
import { addContent, type Author } from './library';

const GUIDE = [
  [
    'Welcome',
    'This guide comes with the sample organisation.',
    'Turn a page, and it turns for everyone in the call.',
  ],
  [
    'Before your call',
    'Find a quiet place with good light.',
    'Have your reference number to hand.',
  ],
  [
    'During your call',
    'Use Share to send a photo, a PDF or a link.',
    'Use Chat for anything that is easier to type.',
  ],
  [
    'After your call',
    'Your agent keeps a note of what you agreed.',
    'Call again whenever you need to.',
  ],
];

/** A PDF with a heading and some lines on each page. The text must be ASCII without brackets. */
export function textPdf(pages: string[][]): Buffer {
  const FIRST_PAGE = 4;
  const kids = pages.map((_, index) => `${FIRST_PAGE + index * 2} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids.join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap(([heading, ...lines], index) => {
      const body = lines.map(line => `(${line}) '`).join(' ');
      const stream = `BT /F1 32 Tf 56 760 Td (${heading}) Tj /F1 18 Tf 30 TL 0 -16 Td ${body} ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${
          FIRST_PAGE + index * 2 + 1
        } 0 R >>`,
        `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${
    objects.length + 1
  } /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + table + trailer);
}

/** A PDF and a link, so that the sample organisation has something to share. */
export async function seedSampleContent(
  db: Db,
  author: Author,
  now: number,
): Promise<void> {
  const bytes = textPdf(GUIDE);
  const sources = [
    {
      title: 'Guide to your video call',
      type: 'pdf',
      mediaType: 'application/pdf',
      bytes,
      digest: createHash('sha256').update(bytes).digest('hex'),
    },
    { title: 'Example web page', type: 'link', url: 'https://example.com/' },
  ] as const;
  for (const source of sources) {
    await addContent(db, author, source, now);
  }
}
