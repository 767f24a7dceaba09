import JSZip from "jszip";

const RELATIONSHIP_TYPES = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const WORD_NAMESPACES = `xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIP_TYPES}" xmlns:v="urn:schemas-microsoft-com:vml"`;

function buildRelationships(relationships: string) {
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${relationships}</Relationships>`;
}

/** A DOCX that refers to `remoteUrl` from a link, an image, a style and an embedded web page. */
export function buildDocxWithRemoteContent(remoteUrl: string): Promise<Buffer> {
  return new JSZip()
    .file(
      "_rels/.rels",
      buildRelationships(
        `<Relationship Id="document" Type="${RELATIONSHIP_TYPES}/officeDocument" Target="word/document.xml"/>`,
      ),
    )
    .file(
      "word/_rels/document.xml.rels",
      buildRelationships(`
        <Relationship Id="link" Type="${RELATIONSHIP_TYPES}/hyperlink" Target="${remoteUrl}/link" TargetMode="External"/>
        <Relationship Id="image" Type="${RELATIONSHIP_TYPES}/image" Target="${remoteUrl}/image" TargetMode="External"/>
        <Relationship Id="page" Type="${RELATIONSHIP_TYPES}/aFChunk" Target="page.html"/>`),
    )
    .file("word/page.html", `<script>fetch("${remoteUrl}/script")</script>`)
    .file(
      "word/document.xml",
      `<w:document ${WORD_NAMESPACES}><w:body>
        <w:p><w:hyperlink r:id="link"><w:r><w:t>Supplier site</w:t></w:r></w:hyperlink></w:p>
        <w:p><w:r><w:pict>
          <v:shape style="width:50pt;height:50pt;background:url(${remoteUrl}/style)"><v:imagedata r:id="image"/></v:shape>
        </w:pict></w:r></w:p>
        <w:altChunk r:id="page"/>
        <w:sectPr><w:pgSz w:w="11906" w:h="16838"/></w:sectPr>
      </w:body></w:document>`,
    )
    .generateAsync({ type: "nodebuffer" });
}
