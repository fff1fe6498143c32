"""Maps schema.org JobPosting objects to RawPosting. Any property may be a value, an object or a list."""

from collections import Counter
from collections.abc import Iterator
from itertools import accumulate
from urllib.parse import urljoin

from pydantic import JsonValue

from gradlane.analysis.adverts.location import is_in_uk
from gradlane.analysis.adverts.posting import RawPosting
from gradlane.analysis.adverts.salary import PERIODS_PER_YEAR
from gradlane.clients.role_feeds.limits import validate_record_count

JsonObject = dict[str, JsonValue]
ObjectsById = dict[str | None, JsonObject]

REMOTE_LOCATION = "Remote"
# Of the objects that a document's postings refer to, counted once for each reference.
MAX_REFERENCED_LENGTH = 100_000_000


def find_job_postings(document: JsonValue, page_url: str = "") -> list[RawPosting]:
    """Find postings at any depth, which covers `@graph`, ItemList and the envelopes of paged lists."""
    objects = list(iterate_objects(document))
    # In a graph, a posting refers to its employer and place by `@id`. A reference has no other property.
    objects_by_id: ObjectsById = {
        get_text(item["@id"]): item for item in objects if "@id" in item and len(item) > 1
    }
    postings = [item for item in objects if is_job_posting(item)]
    validate_record_count(len(postings))
    validate_referenced_length(postings, objects_by_id)
    return [
        map_posting(
            resolve_references(posting, objects_by_id), f"{page_url} posting {number}".strip(), page_url
        )
        for number, posting in enumerate(postings, start=1)
    ]


def iterate_objects(document: JsonValue) -> Iterator[JsonObject]:
    """Yield in document order. Nested generators would take time in proportion to the depth."""
    stack = [document]
    while stack:
        value = stack.pop()
        if isinstance(value, dict):
            yield value
            stack.extend(reversed(value.values()))
        elif isinstance(value, list):
            stack.extend(reversed(value))


def is_job_posting(item: JsonObject) -> bool:
    return any(
        get_text(type_name).lower().endswith("jobposting") for type_name in get_list(item.get("@type"))
    )


def get_reference_id(value: JsonValue) -> str | None:
    return get_text(value["@id"]) if isinstance(value, dict) and value.keys() == {"@id"} else None


def validate_referenced_length(postings: list[JsonObject], objects_by_id: ObjectsById) -> None:
    """Many references to one large object multiply the text to read, as XML entities would."""
    reference_counts = Counter(get_reference_id(value) for posting in postings for value in posting.values())
    lengths = (len(str(objects_by_id.get(key, ""))) * count for key, count in reference_counts.items())
    if any(length > MAX_REFERENCED_LENGTH for length in accumulate(lengths)):
        raise ValueError(f"@id references expand beyond MAX_REFERENCED_LENGTH={MAX_REFERENCED_LENGTH}")


def resolve_references(posting: JsonObject, objects_by_id: ObjectsById) -> JsonObject:
    return {name: objects_by_id.get(get_reference_id(value), value) for name, value in posting.items()}


def map_posting(posting: JsonObject, position: str, page_url: str) -> RawPosting:
    employer = get_object(posting.get("hiringOrganization"))
    location, region, country = map_location(posting)
    salary, salary_period = map_salary(posting)
    url = get_text(posting.get("url"))
    return RawPosting(
        position=position,
        title=get_text(posting.get("title") or posting.get("name")),
        company=get_text(posting.get("hiringOrganization")),
        url=urljoin(page_url, url) if url.startswith("/") and not url.startswith("//") else url or page_url,
        description=get_text(posting.get("description")),
        location=location,
        region=region,
        country=country,
        salary=salary,
        salary_period=salary_period,
        posted_at=get_text(posting.get("datePosted")),
        closes_at=get_text(posting.get("validThrough")),
        company_url=get_text(employer.get("sameAs") or employer.get("url")),
    )


def map_location(posting: JsonObject) -> tuple[str, str, str]:
    """Return location, region and country. A role in several countries keeps its UK places only."""
    places = [map_place(place) for place in get_list(posting.get("jobLocation"))]
    if get_text(posting.get("jobLocationType")).upper() == "TELECOMMUTE":
        countries = [get_text(area) for area in get_list(posting.get("applicantLocationRequirements"))]
        countries = countries or [country for _, _, country in places] or [""]
        places += [(REMOTE_LOCATION, "", country) for country in countries]
    if not places:
        return "", "", ""
    uk_places = [
        (town, region, country) for town, region, country in places if is_in_uk(f"{town}, {region}", country)
    ]
    towns, regions, countries_of_places = zip(*(uk_places or places), strict=True)
    return join_distinct(towns), join_distinct(regions), countries_of_places[0]


def map_place(place: JsonValue) -> tuple[str, str, str]:
    address = get_object(place).get("address") or place
    parts = get_object(address)
    return (
        get_text(parts.get("addressLocality") or address),
        get_text(parts.get("addressRegion")),
        get_text(parts.get("addressCountry")),
    )


def join_distinct(names: tuple[str, ...]) -> str:
    return " / ".join(dict.fromkeys(filter(None, names)))


def map_salary(posting: JsonObject) -> tuple[str, str | None]:
    amount = get_object(posting.get("baseSalary"))
    quantity = get_object(amount.get("value")) or amount
    bounds = filter(None, (get_text(quantity.get("minValue")), get_text(quantity.get("maxValue"))))
    text = " - ".join(bounds) or get_text(quantity.get("value") or posting.get("baseSalary"))
    currency = get_text(amount.get("currency") or posting.get("salaryCurrency")).upper()
    if text and currency not in ("", "GBP", "£"):
        text = f"{currency} {text}"
    period = get_text(quantity.get("unitText") or amount.get("unitText")).lower()
    return text, period if period in PERIODS_PER_YEAR else None


def get_list(value: JsonValue) -> list[JsonValue]:
    if isinstance(value, list):
        return value
    return [value] if value else []


def get_object(value: JsonValue) -> JsonObject:
    return next((item for item in get_list(value) if isinstance(item, dict)), {})


def get_text(value: JsonValue) -> str:
    """Return a scalar as text, an object's name, or the first of a list."""
    first = next(iter(get_list(value)), "")
    if isinstance(first, dict):
        return get_text(first.get("name") or first.get("@value"))
    return "" if first is None or isinstance(first, list) else str(first).strip()
