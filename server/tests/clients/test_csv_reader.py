import pytest

from gradlane.clients.csv_reader import CsvError, read_csv_records

COLUMNS = ["Name", "Town/City"]


def read_values(content):
    return [record.values for record in read_csv_records(content, COLUMNS)]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Name,Town/City\r\nCafé Ltd,Leeds\r\n", id="crlf"),
        pytest.param("Name,Town/City\rCafé Ltd,Leeds\r", id="cr"),
        pytest.param("\ufeffName,Town/City\nCafé Ltd,Leeds", id="bom"),
        pytest.param("sep=;\nName;Town/City\nCafé Ltd;Leeds\n", id="semicolons"),
        pytest.param("Name\tTown/City\nCafé Ltd\tLeeds\n", id="tabs"),
        pytest.param('"Name", "Town/City"\n" Café Ltd ", "Leeds"\n', id="quotes-and-spaces"),
        pytest.param("Export,\n,\nName,Town/City\n\nCafé Ltd,Leeds\n,\n", id="title-and-blank-rows"),
        pytest.param("TOWN / CITY,Notes,name\nLeeds,,Café Ltd\n", id="reordered-columns"),
        pytest.param("Name,Town/City,,\nCafé Ltd,Leeds,,,\n", id="trailing-columns"),
        pytest.param("Name,Town/City\nCafé Ltd,Leeds\nName,Town/City\n", id="repeated-header"),
    ],
)
def test_spreadsheet_variant_gives_same_values(text):
    assert read_values(text.encode()) == [{"Name": "Café Ltd", "Town/City": "Leeds"}]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "empty"),
        (b"Company,Place\nAcme,Leeds\n", "unknown header.*Company,Place"),
        ("Name,Town/City\nCafé,Leeds\n".encode("cp1252"), "not UTF-8"),
        ("Name,Town/City\n".encode("utf-16"), "not UTF-8"),
        (b'Name,Town/City\nAcme,Leeds\n"Beta,York\nGamma,Hull\n', "line 3: invalid CSV"),
    ],
)
def test_unreadable_file_raises_error_naming_cause(content, expected_message):
    with pytest.raises(CsvError, match=expected_message):
        read_values(content)


def test_misaligned_row_has_error_and_line_number():
    content = b'Name,Town/City\n"Two\nlines",York\nAcme, Sons,Leeds\n'

    record = list(read_csv_records(content, COLUMNS))[1]

    assert (record.line_number, record.error) == (4, "expected 2 cells, found 3")


def test_absent_optional_column_is_empty():
    [record] = read_csv_records(b"Name\nAcme\n", ["Name"], ["County"])

    assert record.values == {"Name": "Acme", "County": ""}
