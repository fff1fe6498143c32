import csv
import io
from datetime import date

from gradlane.clients.sponsor_register import REGISTER_COLUMNS, parse_register
from gradlane.services.sponsor_import import replace_register

REGISTER_DATE = date(2026, 12, 28)


def build_row(name, town="Leeds", county="", rating="Worker (A rating)", route="Skilled Worker"):
    return [name, town, county, rating, route]


def build_rows(*names):
    return [build_row(name) for name in names]


def build_numbered_rows(row_count):
    return [build_row(f"Company {index:04} Ltd") for index in range(row_count)]


def build_register_csv(rows):
    output = io.StringIO()
    csv.writer(output).writerows([REGISTER_COLUMNS, *rows])
    return output.getvalue().encode()


def load_register(rows):
    return replace_register(parse_register(build_register_csv(rows)), REGISTER_DATE, force=True)


def search_sponsors(client, q="", **parameters):
    response = client.get("/sponsors", query_string={"q": q, **parameters})
    assert response.status_code == 200, response.json
    return response.json


def search_names(client, q="", **parameters):
    return [item["name"] for item in search_sponsors(client, q, **parameters)["items"]]
