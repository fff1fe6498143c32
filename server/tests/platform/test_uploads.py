import pytest

from gradlane.uploads import MAX_PART_COUNT
from tests.cv.factories import build_cv_pdf

BOUNDARY = "boundary"
CONTENT_TYPE = f"multipart/form-data; boundary={BOUNDARY}"
FILE_DISPOSITION = b'Content-Disposition: form-data; name="file"; filename="cv.pdf"'
ADVERT_DISPOSITION = b'Content-Disposition: form-data; name="jobDescription"'


def build_body(*parts):
    delimiter = f"--{BOUNDARY}".encode()
    encoded_parts = (b"%s\r\n%s\r\n\r\n%s\r\n" % (delimiter, headers, content) for headers, content in parts)
    return b"".join(encoded_parts) + delimiter + b"--\r\n"


MALFORMED_BODIES = {
    "truncated": build_body((FILE_DISPOSITION, build_cv_pdf()))[:-100],
    "no_disposition": build_body((b"Content-Type: application/pdf", build_cv_pdf())),
    "truncated_after_the_file": build_body((FILE_DISPOSITION, build_cv_pdf()), (ADVERT_DISPOSITION, b"SQL"))[
        :-12
    ],
}


def test_part_with_the_headers_of_react_native_on_android_is_accepted(client):
    content = build_cv_pdf()
    headers = (
        b'content-disposition: form-data; name="file"; filename="Zo%C3%AB.pdf"; '
        b"filename*=utf-8''Zo%C3%AB.pdf\r\n"
        b"Content-Type: application/pdf\r\n"
    ) + f"Content-Length: {len(content)}".encode()

    response = client.post("/cv", data=build_body((headers, content)), content_type=CONTENT_TYPE)

    assert response.json["document"]["fileName"] == "Zoë.pdf"


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_multipart_body_is_an_invalid_request(client, body):
    response = client.post("/cv", data=body, content_type=CONTENT_TYPE)

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


def test_body_with_too_many_parts_is_too_large(client):
    body = build_body(*[(ADVERT_DISPOSITION, b"SQL")] * (MAX_PART_COUNT + 1))

    assert client.post("/cv", data=body, content_type=CONTENT_TYPE).status_code == 413


def test_multipart_body_without_a_boundary_is_an_invalid_request(client):
    response = client.post("/cv", data=b"content", content_type="multipart/form-data")

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")
