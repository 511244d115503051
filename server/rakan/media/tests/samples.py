"""File contents for tests."""

import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

PDF_CONTENT = (
    b"%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n"
)


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo_content(size=(120, 80), color="teal"):
    return encode_image(Image.new("RGB", size, color))


def upload_file(client, content, name="receipt.jpg"):
    return client.post("/media", {"file": SimpleUploadedFile(name, content)}, format="multipart")
