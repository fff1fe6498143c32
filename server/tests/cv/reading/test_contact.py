import pytest

from gradlane.analysis.cv.reading.contact import find_contact, find_phone


@pytest.mark.parametrize(
    "phone",
    [
        "07700 900123",
        "07700900123",
        "+44 (0)7700 900 123",
        "+447700900123",
        "+(44)7700 900 123",
        "0044 7700 900123",
        "(0161) 496 0342",
        "020-7946-0958",
        "+91 98765 43210",
        "+234 802 123 4567",
        "+33 6 12 34 56 78",
        "(415) 555-0142",
    ],
)
def test_phone_number_is_returned_as_written(phone):
    assert find_phone(f"York YO10 5DD | Tel: {phone} | maya@example.com") == phone


def test_postal_code_is_not_part_of_the_phone_number():
    assert find_phone("Oakland, CA 94588 (415) 555-0142") == "(415) 555-0142"


@pytest.mark.parametrize(
    "text",
    ["2019 - 2023 2024", "29.11.2018 (2 days)", "01.09.2021 - 30.06.2024", "example.com/in/maya-1234567890"],
)
def test_dates_and_addresses_are_not_phone_numbers(text):
    assert find_phone(text) is None


@pytest.mark.parametrize(
    "text", ["E:maya.l+cv@uni.ac.uk.", "maya.l+cv @ uni.ac.uk", "maya.l+cv [at] uni.ac.uk"]
)
def test_email_address_is_found_without_its_surroundings(text):
    assert find_contact(text, [], []).email == "maya.l+cv@uni.ac.uk"


def test_address_without_a_top_level_domain_is_not_an_email_address():
    assert find_contact("maya@university", [], []).email is None


def test_written_link_is_not_repeated_by_its_target():
    targets = ["https://www.linkedin.com/in/maya", "https://github.com/maya"]

    contact = find_contact("Node.js developer | linkedin.com/in/maya", [], targets)

    assert contact.links == ("linkedin.com/in/maya", "https://github.com/maya")
