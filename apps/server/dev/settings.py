from pydantic import PositiveInt, SecretStr

from cranny.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://postgres@localhost:5432/cranny"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    rate_limit_multiplier: PositiveInt = 1000
    secure_cookies: bool = False
    port: PositiveInt = 5050
