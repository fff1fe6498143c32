"""Defaults that let the server run with nothing but PostgreSQL."""

from ipaddress import ip_address

import ifaddr
from pydantic import Field, SecretStr

from gradlane.settings import Origin, Settings

EXPO_PORT = 8081


def find_lan_host() -> str:
    """Return the address at which a phone on the same network reaches this machine."""
    addresses = [
        ip_address(ip.ip) for adapter in ifaddr.get_adapters() for ip in adapter.ips if isinstance(ip.ip, str)
    ]
    private_addresses = [
        str(address)
        for address in addresses
        if address.is_private and not address.is_loopback and not address.is_link_local
    ]
    # Container bridges take addresses in 172.16.0.0/12, so other ranges are preferred.
    return min(private_addresses, key=lambda address: address.startswith("172."), default="localhost")


class DevSettings(Settings):
    host: str = "0.0.0.0"
    port: int = 8000

    secret_key: SecretStr = SecretStr("development-only-key-that-protects-nothing")
    database_url: str = "postgresql:///gradlane"
    redis_url: str = ""
    web_origin: Origin = Field(default_factory=lambda: f"http://{find_lan_host()}:{EXPO_PORT}")
    smtp_host: str = "127.0.0.1"
    smtp_use_tls: bool = False
    mail_sender: str = "Gradlane <hello@gradlane.example>"
