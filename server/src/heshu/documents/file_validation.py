"""Validation of an upload by its content, which is never read whole. It blocks, so it runs in a thread."""

import os
from typing import BinaryIO

from heshu.core.errors import ContentTooLargeError, UnsupportedMediaTypeError
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.image_validation import JPEG_SIGNATURE, PNG_SIGNATURE, check_image
from heshu.documents.pdf_validation import check_pdf, has_pdf_signature

MAX_FILE_BYTES = 20 * 1024 * 1024
PDF_MEDIA_TYPE = "application/pdf"

_HEADER_BYTES = 4096
_IMAGE_MEDIA_TYPES_BY_SIGNATURE = {JPEG_SIGNATURE: "image/jpeg", PNG_SIGNATURE: "image/png"}


def validate_file(stream: BinaryIO) -> str:
    """Return the media type of a file that a phone can display, or raise an `ApiError` with the cause."""
    size_bytes = stream.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise ContentTooLargeError(
            DocumentErrorCode.FILE_TOO_LARGE, f"size_bytes={size_bytes} exceeds limit={MAX_FILE_BYTES}"
        )
    stream.seek(0)
    header = stream.read(_HEADER_BYTES)
    for signature, media_type in _IMAGE_MEDIA_TYPES_BY_SIGNATURE.items():
        if header.startswith(signature):
            check_image(stream)
            return media_type
    if has_pdf_signature(header):
        check_pdf(stream, header=header, size_bytes=size_bytes)
        return PDF_MEDIA_TYPE
    raise UnsupportedMediaTypeError(DocumentErrorCode.UNSUPPORTED_FILE_TYPE, "file content is not PDF, JPEG or PNG")
