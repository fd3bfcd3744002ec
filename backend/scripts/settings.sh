# For backup and restore: the server's settings, read as the server itself reads them.
set -euo pipefail
umask 077

fail() {
  echo "$1" >&2
  exit 1
}

# Prints a JavaScript expression, in which `env` is the environment over the .env file.
from_settings() {
  NODE_PATH=$scripts/../node_modules:$scripts/../../node_modules \
    node --print "require('dotenv').config({ quiet: true }); const { env } = process; $1"
}

setting() { from_settings "env.$1?.trim() || '${2:-}'"; }

[[ $(setting DATABASE_URL) == postgres*://* ]] ||
  fail "DATABASE_URL is not set. Run this in the server's working directory, beside its .env."

# The password goes in the environment, since every user can read a command line.
database=$(from_settings "Object.assign(new URL(env.DATABASE_URL), { password: '' }).href")
password=$(from_settings "decodeURIComponent(new URL(env.DATABASE_URL).password)")
[[ -z $password ]] || export PGPASSWORD=$password

media=$(setting MEDIA_DIR media)
bucket=$(setting S3_BUCKET)
