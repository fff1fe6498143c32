"""Importing this package registers every table on `Base.metadata`."""

from gradlane.models.accounts import AuthSession, LinkToken, PendingEmail, Profile, User
from gradlane.models.applications import Application, ApplicationChange, InterviewRound
from gradlane.models.aptitude import AptitudeTest, SeenQuestions
from gradlane.models.base import Base
from gradlane.models.billing import Purchase
from gradlane.models.cv import CvDocument, CvScan, Fix
from gradlane.models.interviews import AnswerRetry, InterviewSession, InterviewTurn
from gradlane.models.plans import Plan, PlanTask
from gradlane.models.reviews import ProfileReview
from gradlane.models.roles import Role, RoleAdvert, RoleListing
from gradlane.models.sponsors import Sponsor, SponsorRegister, SponsorWord
from gradlane.models.usage import IdempotencyKey, MonthlyUsage

__all__ = [
    "AnswerRetry",
    "Application",
    "ApplicationChange",
    "AptitudeTest",
    "AuthSession",
    "Base",
    "CvDocument",
    "CvScan",
    "Fix",
    "IdempotencyKey",
    "InterviewRound",
    "InterviewSession",
    "InterviewTurn",
    "LinkToken",
    "MonthlyUsage",
    "PendingEmail",
    "Plan",
    "PlanTask",
    "Profile",
    "ProfileReview",
    "Purchase",
    "Role",
    "RoleAdvert",
    "RoleListing",
    "SeenQuestions",
    "Sponsor",
    "SponsorRegister",
    "SponsorWord",
    "User",
]
