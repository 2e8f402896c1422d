"""Signed access tokens. A token names a sign-in, and is valid only while that row exists."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache

from jose import JWTError, jwt

from farefold import clock
from farefold.auth.schemas import AccessToken
from farefold.errors import UnauthorizedError

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(hours=2)
SIGN_IN_LIFETIME = timedelta(hours=12)


@dataclass(frozen=True)
class TokenClaims:
    sign_in_id: str
    expiry_timestamp: int


def create_access_token(secret_key: str, sign_in_id: str, sign_in_expiry: datetime) -> AccessToken:
    now = clock.get_utc_now()
    expiry = min(now + TOKEN_LIFETIME, sign_in_expiry)
    return AccessToken(
        access_token=jwt.encode({"sub": sign_in_id, "exp": expiry}, secret_key, ALGORITHM),
        expires_in=int((expiry - now).total_seconds()),
    )


def read_token_claims(secret_key: str, token: str) -> TokenClaims:
    claims = _verify_signature(secret_key, token)
    if claims.expiry_timestamp <= clock.get_utc_now().timestamp():
        raise UnauthorizedError("the access token has expired")
    return claims


@lru_cache(maxsize=4096)
def _verify_signature(secret_key: str, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            secret_key,
            algorithms=[ALGORITHM],
            options={"require_exp": True, "require_sub": True},
        )
    except JWTError as error:
        raise UnauthorizedError("the access token is invalid or has expired") from error
    return TokenClaims(sign_in_id=claims["sub"], expiry_timestamp=claims["exp"])
