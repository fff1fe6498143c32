"""The blueprints that `create_app` registers."""

from gradlane.routes.accounts import blueprint as accounts_blueprint
from gradlane.routes.applications import blueprint as applications_blueprint
from gradlane.routes.aptitude import blueprint as aptitude_blueprint
from gradlane.routes.auth import blueprint as auth_blueprint
from gradlane.routes.billing import blueprint as billing_blueprint
from gradlane.routes.cv import blueprint as cv_blueprint
from gradlane.routes.health import blueprint as health_blueprint
from gradlane.routes.interviews import blueprint as interviews_blueprint
from gradlane.routes.plans import blueprint as plans_blueprint
from gradlane.routes.reviews import blueprint as reviews_blueprint
from gradlane.routes.role_suggestions import blueprint as role_suggestions_blueprint
from gradlane.routes.roles import blueprint as roles_blueprint
from gradlane.routes.sponsors import blueprint as sponsors_blueprint
from gradlane.routes.usage import blueprint as usage_blueprint

BLUEPRINTS = [
    accounts_blueprint,
    aptitude_blueprint,
    applications_blueprint,
    auth_blueprint,
    billing_blueprint,
    cv_blueprint,
    health_blueprint,
    interviews_blueprint,
    plans_blueprint,
    reviews_blueprint,
    role_suggestions_blueprint,
    roles_blueprint,
    sponsors_blueprint,
    usage_blueprint,
]
