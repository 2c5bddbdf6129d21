import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  PDFString,
  type PDFContext,
  type PDFEmbeddedPage,
  type PDFObject,
} from '@cantoo/pdf-lib';

// pdfkit streams its output but cannot read a PDF. pdf-lib can, but would hold the whole report in
// memory. So pdf-lib parses one receipt at a time, and its pages are copied into pdfkit's stream.

export type Rectangle = { left: number; top: number; width: number; height: number };

export type PdfPage = {
  /** Draws the page upright, as large as fits in `frame`. The pages of a file share one `document`. */
  draw: (document: PDFKit.PDFDocument, frame: Rectangle) => void;
};

type CopyContext = {
  source: PDFContext;
  document: PDFKit.PDFDocument;
  copyByReference: Map<PDFRef, PDFKit.PDFKitReference>;
};

function copyDictionary(context: CopyContext, dictionary: PDFDict): Record<string, unknown> {
  return Object.fromEntries(
    dictionary
      .entries()
      .map(([key, value]) => [key.asString().slice(1), copyObject(context, value)]),
  );
}

function copyIndirectObject(context: CopyContext, reference: PDFRef): unknown {
  const existingCopy = context.copyByReference.get(reference);
  if (existingCopy) {
    return existingCopy;
  }
  const object = context.source.lookup(reference);
  if (!(object instanceof PDFDict || object instanceof PDFStream)) {
    return copyObject(context, object);
  }
  // The copy is registered before its entries are, because objects can refer to each other.
  const data: Record<string, unknown> = {};
  const copy = context.document.ref(data);
  context.copyByReference.set(reference, copy);
  try {
    Object.assign(data, copyDictionary(context, object instanceof PDFDict ? object : object.dict));
    if (object instanceof PDFStream) {
      // The contents are already encoded, and pdfkit adds their size to Length.
      copy.compress = false;
      data.Length = 0;
      copy.write(Buffer.from(object.getContents()));
    }
  } finally {
    // pdfkit does not finish a document that has an open reference.
    copy.end(undefined);
  }
  return copy;
}

/** Returns pdfkit's form of `object`, in which a name is a string and a string is a Buffer. */
function copyObject(context: CopyContext, object: PDFObject | undefined): unknown {
  if (object instanceof PDFRef) {
    return copyIndirectObject(context, object);
  }
  if (object instanceof PDFDict) {
    return copyDictionary(context, object);
  }
  if (object instanceof PDFArray) {
    return object.asArray().map((element) => copyObject(context, element));
  }
  if (object instanceof PDFName) {
    return object.asString().slice(1);
  }
  if (object instanceof PDFString || object instanceof PDFHexString) {
    return Buffer.from(object.asBytes());
  }
  if (object instanceof PDFNumber) {
    return object.asNumber();
  }
  return object instanceof PDFBool ? object.asBoolean() : null;
}

function drawForm(
  context: CopyContext,
  form: PDFEmbeddedPage,
  rotationDegrees: number,
  frame: Rectangle,
): void {
  const { document } = context;
  const isSideways = rotationDegrees % 180 !== 0;
  const [width, height] = isSideways ? [form.height, form.width] : [form.width, form.height];
  const scale = Math.min(frame.width / width, frame.height / height);
  Object.assign(document.page.xobjects, { Receipt: copyIndirectObject(context, form.ref) });
  document
    .save()
    .translate(frame.left + frame.width / 2, frame.top + frame.height / 2)
    .rotate(rotationDegrees)
    // The y axis points down in pdfkit and up in the copied page.
    .transform(scale, 0, 0, -scale, 0, 0)
    .translate(-form.width / 2, -form.height / 2);
  document.rect(0, 0, form.width, form.height).fill('white');
  // A page that sets no color expects black.
  document.fillColor('black').addContent('/Receipt Do').restore();
}

/** Returns the pages that have content. Rejects when the file is damaged or needs a password. */
export async function parsePdfPages(bytes: Buffer): Promise<PdfPage[]> {
  // The empty password opens a file that is encrypted only to restrict editing.
  const source = await PDFDocument.load(bytes, { password: '', updateMetadata: false });
  // The values of a filled-in form are not part of a page's content until it is flattened.
  source.getForm().flatten({ updateFieldAppearances: false });
  const copyByReference: CopyContext['copyByReference'] = new Map();
  const pages: PdfPage[] = [];
  for (const page of source.getPages().filter(({ node }) => node.Contents())) {
    const { x: left, y: bottom, width, height } = page.getCropBox();
    const form = await source.embedPage(page, {
      left,
      bottom,
      right: left + width,
      top: bottom + height,
    });
    await form.embed();
    const { angle } = page.getRotation();
    pages.push({
      draw: (document, frame) =>
        drawForm({ source: source.context, document, copyByReference }, form, angle, frame),
    });
  }
  return pages;
}
