"""Document files in `FILES_DIRECTORY`. These functions block, so they run in a thread."""

import hashlib
import os
import shutil
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from heshu.documents.file_validation import validate_file
from heshu.documents.models import DocumentFile


def get_file_path(files_directory: Path, file_id: UUID) -> Path:
    """The path contains no user input. The prefix spreads the files over 256 directories."""
    return files_directory / file_id.hex[:2] / file_id.hex


def store_file(files_directory: Path, *, stream: BinaryIO, name: str) -> DocumentFile:
    """Validate `stream`, write it durably and return its unsaved record."""
    media_type = validate_file(stream)
    file_id = uuid4()
    path = get_file_path(files_directory, file_id)
    try:
        _write_durably(stream, path)
    except OSError:
        path.unlink(missing_ok=True)
        raise
    with path.open("rb") as stored_file:
        sha256 = hashlib.file_digest(stored_file, "sha256").hexdigest()
    return DocumentFile(id=file_id, name=name, media_type=media_type, size_bytes=path.stat().st_size, sha256=sha256)


def delete_file(files_directory: Path, file_id: UUID) -> None:
    get_file_path(files_directory, file_id).unlink(missing_ok=True)


def _write_durably(stream: BinaryIO, path: Path) -> None:
    # No record refers to `path` until the transaction commits, so a partial file is never served.
    path.parent.mkdir(parents=True, exist_ok=True)
    stream.seek(0)
    with path.open("xb") as destination:
        shutil.copyfileobj(stream, destination)
        destination.flush()
        os.fsync(destination.fileno())
    _sync_directory(path.parent)
    _sync_directory(path.parent.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
