"""Validation of a PDF with PDFium, the engine of the Android viewer, so that both tolerate the same defects."""

import ctypes
import re
import threading
from typing import BinaryIO

from pypdfium2 import PdfDocument, PdfiumError
from pypdfium2 import raw as pdfium

from heshu.core.errors import InvalidInputError
from heshu.documents.errors import DocumentErrorCode

# PDFium skips up to 1024 leading bytes. A ZIP or RAR archive can hold an uncompressed PDF within that range.
_PDF_SIGNATURE = re.compile(rb"(?!PK\x03\x04|Rar!).{0,1024}%PDF-", re.DOTALL)
# A linearized ("fast web view") PDF states its size in its first object.
_LINEARIZED_SIZE = re.compile(rb".{0,1024}/Linearized[^>]{0,1024}/L\s+(\d{1,12})", re.DOTALL)
# Whitespace can follow the end marker.
_TRAILER_BYTES = 64 * 1024

# PDFium is not thread-safe, even across documents.
_pdfium_lock = threading.Lock()


def has_pdf_signature(header: bytes) -> bool:
    return _PDF_SIGNATURE.match(header) is not None


def check_pdf(stream: BinaryIO, *, header: bytes, size_bytes: int) -> None:
    _check_linearized_size(stream, header=header, size_bytes=size_bytes)
    # PDFium reads through `file_access` until the document is closed, so this reference must outlive it.
    file_access = _create_file_access(stream, size_bytes=size_bytes)
    with _pdfium_lock, _open_pdf(file_access) as document:
        _check_pages(document)


def _check_linearized_size(stream: BinaryIO, *, header: bytes, size_bytes: int) -> None:
    """A truncated linearized PDF still opens, without the content of its later pages."""
    match = _LINEARIZED_SIZE.match(header)
    stream.seek(max(size_bytes - _TRAILER_BYTES, 0))
    # An editor can shrink a complete file and leave its stated size unchanged.
    has_end_marker = stream.read().rstrip().endswith(b"%%EOF")
    if match and size_bytes < int(match[1]) and not has_end_marker:
        raise InvalidInputError(
            DocumentErrorCode.FILE_DAMAGED, f"file is a PDF with size_bytes={size_bytes}, expected {int(match[1])}"
        )


def _create_file_access(stream: BinaryIO, *, size_bytes: int) -> pdfium.FPDF_FILEACCESS:
    def read_block(_parameter: None, offset: int, buffer: ctypes.c_void_p, block_bytes: int) -> bool:
        stream.seek(offset)
        block = stream.read(block_bytes)
        ctypes.memmove(buffer, block, len(block))
        return len(block) == block_bytes

    file_access = pdfium.FPDF_FILEACCESS(m_FileLen=size_bytes)
    callback_type = type(file_access.m_GetBlock)
    file_access.m_GetBlock = callback_type(read_block)
    return file_access


def _open_pdf(file_access: pdfium.FPDF_FILEACCESS) -> PdfDocument:
    # For a PDF without pages, `PdfDocument(stream)` would report the error code of an earlier file.
    handle = pdfium.FPDF_LoadCustomDocument(file_access, None)
    if handle:
        return PdfDocument(handle)
    error_code = pdfium.FPDF_GetLastError()
    if error_code in (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY):
        raise InvalidInputError(
            DocumentErrorCode.FILE_PASSWORD_PROTECTED, "file is a PDF that requires a password or a certificate"
        )
    raise InvalidInputError(DocumentErrorCode.FILE_DAMAGED, f"file is not a valid PDF: PDFium error_code={error_code}")


def _check_pages(document: PdfDocument) -> None:
    if len(document) == 0:
        raise InvalidInputError(DocumentErrorCode.FILE_DAMAGED, "file is a PDF with page_count=0")
    for page_index in range(len(document)):
        try:
            document.get_page_size(page_index)
        except PdfiumError as error:
            raise InvalidInputError(
                DocumentErrorCode.FILE_DAMAGED, f"file is a PDF whose page_index={page_index} is unreadable"
            ) from error
