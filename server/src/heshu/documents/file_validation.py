"""Validation of an upload by its content. These functions block, so they run in a thread."""

import os
from typing import BinaryIO

from PIL import Image
from pypdf import PasswordType, PdfReader

from heshu.core.errors import ApiError, ContentTooLargeError, InvalidInputError, UnsupportedMediaTypeError
from heshu.documents.errors import DocumentErrorCode

MAX_FILE_BYTES = 20 * 1024 * 1024

PDF_MEDIA_TYPE = "application/pdf"
_JPEG_MEDIA_TYPE = "image/jpeg"
_PNG_MEDIA_TYPE = "image/png"

# PDF viewers accept a header anywhere in this many leading bytes.
_HEADER_BYTES = 1024


def validate_file(stream: BinaryIO) -> str:
    """Return the media type of a file that a phone can display, or raise an `ApiError` with the cause."""
    size_bytes = stream.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise ContentTooLargeError(
            DocumentErrorCode.FILE_TOO_LARGE, f"size_bytes={size_bytes} exceeds limit={MAX_FILE_BYTES}"
        )
    stream.seek(0)
    media_type = _get_media_type(stream.read(_HEADER_BYTES))
    stream.seek(0)
    try:
        _CONTENT_CHECKS[media_type](stream)
    except ApiError:
        raise
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError(DocumentErrorCode.IMAGE_TOO_LARGE, str(error)) from error
    # Both parsers raise built-in exceptions of many types on malformed input.
    except Exception as error:
        raise InvalidInputError(
            DocumentErrorCode.FILE_DAMAGED, f"file is not a valid {media_type}: {type(error).__name__}"
        ) from error
    return media_type


def _get_media_type(header: bytes) -> str:
    if header.startswith(b"\xff\xd8\xff"):
        return _JPEG_MEDIA_TYPE
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return _PNG_MEDIA_TYPE
    if b"%PDF-" in header:
        return PDF_MEDIA_TYPE
    raise UnsupportedMediaTypeError(DocumentErrorCode.UNSUPPORTED_FILE_TYPE, "file content is not PDF, JPEG or PNG")


def _check_pdf(stream: BinaryIO) -> None:
    reader = PdfReader(stream)
    # A PDF that only restricts editing is encrypted too, but opens with the empty password.
    if reader.is_encrypted and reader.decrypt("") is PasswordType.NOT_DECRYPTED:
        raise InvalidInputError(DocumentErrorCode.FILE_PASSWORD_PROTECTED, "file is a PDF with a user password")
    if not [page.mediabox for page in reader.pages]:
        raise InvalidInputError(DocumentErrorCode.FILE_DAMAGED, "file is a PDF with page_count=0")


def _check_jpeg(stream: BinaryIO) -> None:
    image = Image.open(stream, formats=["JPEG"])
    # JPEG has no checksum, so only decoding detects truncation. Draft mode decodes at 1/8 scale.
    image.draft("L", (1, 1))
    image.load()


def _check_png(stream: BinaryIO) -> None:
    Image.open(stream, formats=["PNG"]).verify()


_CONTENT_CHECKS = {PDF_MEDIA_TYPE: _check_pdf, _JPEG_MEDIA_TYPE: _check_jpeg, _PNG_MEDIA_TYPE: _check_png}
