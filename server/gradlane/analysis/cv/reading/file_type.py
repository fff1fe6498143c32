"""Identifies an upload by its content. The file name and the declared type are not trusted."""

from enum import StrEnum

from gradlane.analysis.cv.reading.errors import CvReadError, ReadFailure

PDF_SIGNATURE = b"%PDF-"
# PDF readers accept the signature anywhere in the first kilobyte.
PDF_SIGNATURE_WINDOW_BYTES = 1024
ZIP_SIGNATURE = b"PK\x03\x04"
DOCX_ENTRY_PREFIX = b"word/"
# Word 97 files and encrypted DOCX files are both OLE containers; their stream names differ.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
WORD_97_STREAM_NAME = "WordDocument".encode("utf-16-le")


class FileType(StrEnum):
    PDF = "application/pdf"
    DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"


def detect_file_type(content: bytes) -> FileType:
    if not content:
        raise CvReadError(ReadFailure.DAMAGED, "content is empty")
    if content.startswith(ZIP_SIGNATURE) and DOCX_ENTRY_PREFIX in content:
        return FileType.DOCX
    if content.startswith(OLE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
        raise CvReadError(ReadFailure.PASSWORD_PROTECTED, "content is an encrypted Office package")
    if content.startswith(OLE_SIGNATURE) and WORD_97_STREAM_NAME in content:
        raise CvReadError(ReadFailure.LEGACY_DOC, "content is a Word 97 binary file")
    if PDF_SIGNATURE in content[:PDF_SIGNATURE_WINDOW_BYTES]:
        return FileType.PDF
    raise CvReadError(ReadFailure.UNSUPPORTED_TYPE, "content has neither a PDF nor a DOCX signature")
