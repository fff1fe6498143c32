"""Flask extension instances. `create_app` binds them to the application."""

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from gradlane.models import Base

# Starting an interview and transcribing are not counted as usage, but both can occupy a model.
MODEL_RATE_LIMIT = "120 per hour"

# Routes serialise records after the commit; expiring them would read every row again.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
limiter = Limiter(get_remote_address)
mail = Mail()
socketio = SocketIO()
