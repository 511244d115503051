from pathlib import Path

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

env = environ.FileAwareEnv()
