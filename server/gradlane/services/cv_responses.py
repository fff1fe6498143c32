"""Presents a scan with each fix under its section, and each format risk explained."""

from collections.abc import Sequence

from gradlane.analysis.cv.document import FormatRisk
from gradlane.analysis.cv.format_risks import load_risk_descriptions
from gradlane.models import CvScan, Fix
from gradlane.models.base import JsonObject
from gradlane.schemas.cv import CvFixResponse, CvScanResponse


def build_scan_response(scan: JsonObject, fixes: Sequence[JsonObject | Fix]) -> CvScanResponse:
    fix_responses = [CvFixResponse.model_validate(fix) for fix in fixes]
    sections = [
        section | {"fixes": [fix for fix in fix_responses if fix.section == section["name"]]}
        for section in scan["sections"]
    ]
    descriptions = load_risk_descriptions()
    format_risks = [{"code": code, **dict(descriptions[FormatRisk(code)])} for code in scan["format_risks"]]
    return CvScanResponse.model_validate(scan | {"sections": sections, "format_risks": format_risks})


def describe_stored_scan(scan: CvScan) -> CvScanResponse:
    fields = {name: getattr(scan, name) for name in CvScanResponse.model_fields}
    return build_scan_response(fields, scan.fixes)
