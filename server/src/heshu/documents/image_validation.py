"""Validation of a JPEG or PNG image."""

import zlib
from struct import Struct
from typing import BinaryIO

from PIL import Image

from heshu.core.errors import ContentTooLargeError, InvalidInputError
from heshu.documents.errors import DocumentErrorCode

JPEG_SIGNATURE = b"\xff\xd8\xff"
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"

# The length of the chunk's data, and the chunk's type.
_PNG_CHUNK_HEADER = Struct(">I 4s")
_PNG_CHUNK_CHECKSUM = Struct(">I")
_BLOCK_BYTES = 64 * 1024


def check_image(stream: BinaryIO) -> None:
    try:
        image = Image.open(stream, formats=["JPEG", "PNG"])
        if image.format == "PNG":
            _check_png_chunks(stream)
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


def _check_png_chunks(stream: BinaryIO) -> None:
    """Pillow's `verify` reads each chunk whole, and some encoders write the entire image as one chunk."""
    stream.seek(len(PNG_SIGNATURE))
    chunk_types = set()
    while True:
        data_bytes, chunk_type = _PNG_CHUNK_HEADER.unpack(stream.read(_PNG_CHUNK_HEADER.size))
        if chunk_type == b"IEND":
            break
        chunk_types.add(chunk_type)
        checksum = zlib.crc32(chunk_type)
        for offset in range(0, data_bytes, _BLOCK_BYTES):
            checksum = zlib.crc32(stream.read(min(_BLOCK_BYTES, data_bytes - offset)), checksum)
        if stream.read(_PNG_CHUNK_CHECKSUM.size) != _PNG_CHUNK_CHECKSUM.pack(checksum):
            raise ValueError(f"chunk_type={chunk_type} is truncated or has a wrong checksum")
    if b"IDAT" not in chunk_types:
        raise ValueError("PNG has no IDAT chunk")
