"""Runs deploy/nginx.conf on loopback with a self-signed certificate."""

import getpass
import ssl
import subprocess
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from config.settings.environment import SERVER_DIRECTORY
from dev.deployment.processes import LOOPBACK_ADDRESS, Service, find_free_port, is_port_open

DEPLOY_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"


@dataclass(frozen=True)
class Proxy:
    url: str
    plain_url: str
    certificate_path: Path
    service: Service

    def create_ssl_context(self) -> ssl.SSLContext:
        return ssl.create_default_context(cafile=self.certificate_path)


def replace_all(text: str, replacements: Mapping[str, str]) -> str:
    for old_text, new_text in replacements.items():
        if old_text not in text:
            raise ValueError(f"The deployed configuration does not contain {old_text!r}")
        text = text.replace(old_text, new_text)
    return text


def create_certificate(directory: Path) -> Path:
    options = (
        "-x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -keyout privkey.pem"
        f" -out fullchain.pem -subj /CN=Rakan -addext subjectAltName=IP:{LOOPBACK_ADDRESS}"
    )
    command = ["openssl", "req", *options.split()]
    subprocess.run(command, cwd=directory, check=True, capture_output=True)
    return directory / "fullchain.pem"


@contextmanager
def start_nginx(
    *, directory: Path, upstream_ports: Sequence[int], media_directory: Path
) -> Iterator[Proxy]:
    """Only addresses, paths and the user differ from production. Logs go to `directory`."""
    directory.mkdir(parents=True, exist_ok=True)
    certificate_path = create_certificate(directory)
    port, plain_port = find_free_port(), find_free_port()
    upstream_line = "server 127.0.0.1:{} max_fails=0;"
    replacements = {
        "user www-data;": f"user {getpass.getuser()};",
        "/run/": f"{directory}/",
        "/var/log/nginx/": f"{directory}/nginx-",
        "/var/lib/nginx/": f"{directory}/",
        "/var/lib/rakan/media/": f"{media_directory}/",
        "/etc/letsencrypt/live/rakan.example.com/": f"{directory}/",
        "rakan.example.com": LOOPBACK_ADDRESS,
        "listen 80;": f"listen {LOOPBACK_ADDRESS}:{plain_port};",
        "listen 443 ": f"listen {LOOPBACK_ADDRESS}:{port} ",
        upstream_line.format(8000): " ".join(map(upstream_line.format, upstream_ports)),
    }
    configuration_path = directory / "nginx.conf"
    configuration_path.write_text(
        replace_all((DEPLOY_DIRECTORY / "nginx.conf").read_text(), replacements)
    )
    with Service(
        ["nginx", "-c", configuration_path, "-e", "stderr", "-g", "daemon off;"],
        log_path=directory / "nginx-error.log",
        working_directory=directory,
        is_ready=lambda: is_port_open(port),
    ) as service:
        yield Proxy(
            url=f"https://{LOOPBACK_ADDRESS}:{port}",
            plain_url=f"http://{LOOPBACK_ADDRESS}:{plain_port}",
            certificate_path=certificate_path,
            service=service,
        )
