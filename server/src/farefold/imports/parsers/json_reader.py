"""Reads the elements of a JSON array one at a time, in memory that does not grow with the file."""

import codecs
import json
import re
from collections import Counter
from decimal import Decimal
from typing import BinaryIO

from farefold.errors import InvalidFileError

# The buffer holds this much text beyond the offset, so that any valid ticket is in it whole.
MAX_VALUE_LENGTH = 1_000_000
ENCODING_SIGNATURE_LENGTH = 4
MAX_QUOTED_KEY_LENGTH = 40
TOKEN_START = re.compile(r"\S")


class RepeatedKeyError(Exception):
    """An object has one key twice, so that one of the two values would be lost."""


def _build_object(pairs: list[tuple[str, object]]) -> dict[str, object]:
    """Leave out null values, so that a null field has the default of an omitted one."""
    if len(dict(pairs)) < len(pairs):
        [(key, _)] = Counter(key for key, _ in pairs).most_common(1)
        raise RepeatedKeyError(f"an object repeats the key {key[:MAX_QUOTED_KEY_LENGTH]!r}")
    return {key: value for key, value in pairs if value is not None}


DECODER = json.JSONDecoder(parse_float=Decimal, object_pairs_hook=_build_object)


class JsonReader:
    def __init__(self, file: BinaryIO) -> None:
        encoding = json.detect_encoding(file.read(ENCODING_SIGNATURE_LENGTH))
        file.seek(0)
        self._file = file
        self._text_decoder = codecs.getincrementaldecoder(encoding)()
        self._is_file_exhausted = False
        self._buffer = ""
        self._offset = 0
        # The position of the buffer's first character in the file.
        self._first_line = 1
        self._first_column = 1

    def consume_token(self, token: str) -> bool:
        """Advance past the one-character `token` if it is next."""
        self._advance_to_token()
        is_next = self._buffer.startswith(token, self._offset)
        self._offset += is_next
        return is_next

    def is_at_end(self) -> bool:
        self._advance_to_token()
        return self._offset == len(self._buffer)

    def read_value(self) -> object:
        self._advance_to_token()
        try:
            value, self._offset = DECODER.raw_decode(self._buffer, self._offset)
        except json.JSONDecodeError as error:
            if error.pos - self._offset > MAX_VALUE_LENGTH // 2:
                raise self.build_error("the ticket is too large") from None
            self._offset = error.pos
            raise self.build_error(error.msg) from None
        except RepeatedKeyError as error:
            raise self.build_error(str(error)) from None
        except RecursionError:
            raise self.build_error("the value is nested too deeply") from None
        except (ValueError, ArithmeticError):
            raise self.build_error("the value has a number that is too large") from None
        return value

    def build_error(self, cause: str) -> InvalidFileError:
        line, column = self._compute_position(self._offset)
        return InvalidFileError(f"line {line}, column {column}: invalid JSON: {cause}")

    def _advance_to_token(self) -> None:
        while True:
            match = TOKEN_START.search(self._buffer, self._offset)
            self._offset = match.start() if match else len(self._buffer)
            if self._is_file_exhausted or len(self._buffer) - self._offset >= MAX_VALUE_LENGTH:
                return
            self._extend_buffer()

    def _extend_buffer(self) -> None:
        chunk = self._file.read(MAX_VALUE_LENGTH)
        self._is_file_exhausted = not chunk
        try:
            text = self._text_decoder.decode(chunk, final=self._is_file_exhausted)
        except UnicodeDecodeError as error:
            line, _ = self._compute_position(len(self._buffer))
            line += error.object.count(b"\n", 0, error.start)
            raise InvalidFileError(
                f"line {line}: the text is not {error.encoding.upper()}; save the file as UTF-8"
            ) from None
        self._first_line, self._first_column = self._compute_position(self._offset)
        self._buffer = self._buffer[self._offset :] + text
        self._offset = 0

    def _compute_position(self, offset: int) -> tuple[int, int]:
        line_count = self._buffer.count("\n", 0, offset)
        if line_count == 0:
            return self._first_line, self._first_column + offset
        return self._first_line + line_count, offset - self._buffer.rfind("\n", 0, offset)
