"""What each format risk means for the user."""

from collections.abc import Mapping
from functools import cache

from gradlane.analysis.cv.document import FormatRisk
from gradlane.content.loader import ContentModel, load_content


class RiskDescription(ContentModel):
    title: str
    advice: str


@cache
def load_risk_descriptions() -> Mapping[FormatRisk, RiskDescription]:
    return load_content("cv_reading/format_risks.yaml", dict[FormatRisk, RiskDescription])
