"""Validates the PDFs of a request and gives each a safe, unique file name."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from pathlib import PureWindowsPath
from urllib.parse import unquote

from fastapi import UploadFile

from farefold.errors import InvalidFileError, TooLargeError

MAX_TOTAL_PDF_BYTES = 10 * 1024 * 1024
MAX_FILE_STEM_LENGTH = 90
PDF_HEADER = b"%PDF-"
PDF_TRAILER_BYTES = 1024

# The files stay open until the request's background tasks have ended.
PdfsByFileName = dict[str, UploadFile]


def calculate_total_bytes(files: Iterable[UploadFile]) -> int:
    return sum(file.size or 0 for file in files)


def validate_pdfs(files: Sequence[UploadFile], default_stem: str) -> PdfsByFileName:
    total_bytes = calculate_total_bytes(files)
    if total_bytes > MAX_TOTAL_PDF_BYTES:
        raise TooLargeError(
            f"the PDFs have {total_bytes} bytes, but the limit is {MAX_TOTAL_PDF_BYTES}"
        )
    pdfs: PdfsByFileName = {}
    for index, file in enumerate(files):
        if not _is_complete_pdf(file):
            raise InvalidFileError(f"pdf.{index} is not a complete PDF", code="invalid_pdf")
        stem = _sanitize_stem(file.filename or "") or default_stem
        file_name, copy_number = f"{stem}.pdf", 1
        while file_name in pdfs:
            copy_number += 1
            file_name = f"{stem}-{copy_number}.pdf"
        pdfs[file_name] = file
    return pdfs


def _is_complete_pdf(upload: UploadFile) -> bool:
    header = upload.file.read(len(PDF_HEADER))
    upload.file.seek(max((upload.size or 0) - PDF_TRAILER_BYTES, 0))
    trailer = upload.file.read()
    upload.file.seek(0)
    return header == PDF_HEADER and b"%%EOF" in trailer


def _sanitize_stem(file_name: str) -> str:
    # React Native percent-encodes multipart file names. A Windows path splits on both separators.
    stem = PureWindowsPath(unquote(file_name)).stem
    ascii_stem = unicodedata.normalize("NFKD", stem).encode("ascii", "ignore").decode()
    return re.sub(r"\W+", "-", ascii_stem)[:MAX_FILE_STEM_LENGTH].strip("-")
