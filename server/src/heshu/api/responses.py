"""Responses for generated files. Declare the class as the route's `response_class` too."""

import re
from typing import ClassVar
from urllib.parse import quote

from fastapi import Response

# A phone saves the file under this name, and its file system limits a name to 255 bytes.
_MAX_FILE_STEM_LENGTH = 60
_RESERVED_CHARACTERS = re.compile(r'[\x00-\x1f/\\:*?"<>|%#]')


class DownloadResponse(Response):
    extension: ClassVar[str]

    def __init__(self, content: bytes, *, file_stem: str, status_code: int = 200) -> None:
        file_name = _RESERVED_CHARACTERS.sub("_", file_stem)[:_MAX_FILE_STEM_LENGTH] + self.extension
        super().__init__(
            content, status_code, {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name)}"}
        )


class WorkbookResponse(DownloadResponse):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    extension = ".xlsx"


class PdfResponse(DownloadResponse):
    media_type = "application/pdf"
    extension = ".pdf"
