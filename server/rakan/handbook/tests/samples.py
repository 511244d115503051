"""A minimal PDF with real text, for tests and demo data."""

import textwrap

LINES_PER_PAGE = 36
LINE_WIDTH = 88


def encode_line(line):
    font = "/Bold 15 Tf" if line.startswith("# ") else "/Regular 11 Tf"
    text = line.removeprefix("# ").encode("cp1252").hex()
    return f"{font} <{text}> Tj T*"


def create_text_pdf(paragraphs: list[str]) -> bytes:
    """Set `paragraphs` on A4 pages. One that starts with "# " is a heading."""
    lines = [line for text in paragraphs for line in [*textwrap.wrap(text, LINE_WIDTH), ""]]
    pages = [
        lines[index : index + LINES_PER_PAGE] for index in range(0, len(lines), LINES_PER_PAGE)
    ]
    page_references = " ".join(f"{5 + 2 * index} 0 R" for index in range(len(pages)))
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        f"<< /Type /Pages /Kids [{page_references}] /Count {len(pages)} >>",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold /Encoding /WinAnsiEncoding >>",
    ]
    for page_lines in pages:
        stream = "BT 18 TL 64 770 Td " + " ".join(map(encode_line, page_lines)) + " ET"
        objects += [
            f"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents {len(objects) + 2} 0 R "
            "/Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>",
            f"<< /Length {len(stream)} >>\nstream\n{stream}\nendstream",
        ]
    body = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, content in enumerate(objects, start=1):
        cross_references += f"{len(body):010} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    trailer = (
        f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    )
    return (body + cross_references + trailer).encode()
