"""Validation of an upload by its content. These functions block, so they run in a thread."""

import os
from typing import BinaryIO

from PIL import Image

from heshu.core.errors import ContentTooLargeError, InvalidInputError, UnsupportedMediaTypeError
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.pdf_validation import check_pdf, has_pdf_signature

MAX_FILE_BYTES = 20 * 1024 * 1024
PDF_MEDIA_TYPE = "application/pdf"

_IMAGE_MEDIA_TYPES_BY_SIGNATURE = {b"\xff\xd8\xff": "image/jpeg", b"\x89PNG\r\n\x1a\n": "image/png"}


def validate_file(stream: BinaryIO) -> str:
    """Return the media type of a file that a phone can display, or raise an `ApiError` with the cause."""
    size_bytes = stream.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise ContentTooLargeError(
            DocumentErrorCode.FILE_TOO_LARGE, f"size_bytes={size_bytes} exceeds limit={MAX_FILE_BYTES}"
        )
    stream.seek(0)
    content = stream.read()
    for signature, media_type in _IMAGE_MEDIA_TYPES_BY_SIGNATURE.items():
        if content.startswith(signature):
            _check_image(stream)
            return media_type
    if has_pdf_signature(content):
        check_pdf(content)
        return PDF_MEDIA_TYPE
    raise UnsupportedMediaTypeError(DocumentErrorCode.UNSUPPORTED_FILE_TYPE, "file content is not PDF, JPEG or PNG")


def _check_image(stream: BinaryIO) -> None:
    try:
        image = Image.open(stream, formats=["JPEG", "PNG"])
        if image.format == "PNG":
            image.verify()
        else:
            # JPEG has no checksum, so only decoding detects truncation. Draft mode decodes at 1/8 scale.
            image.draft("L", (1, 1))
            image.load()
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError(DocumentErrorCode.IMAGE_TOO_LARGE, str(error)) from error
    # Pillow raises built-in exceptions of many types on malformed input.
    except Exception as error:
        raise InvalidInputError(
            DocumentErrorCode.FILE_DAMAGED, f"file is not a valid image: {type(error).__name__}"
        ) from error
