#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL cluster, which listens on a private socket only.
set -euo pipefail

if [ $# -eq 0 ]; then
    echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
    exit 2
fi

initdb=$(command -v initdb || printf '%s\n' /usr/lib/postgresql/*/bin/initdb | sort -V | tail -n 1)
if [ ! -x "$initdb" ]; then
    echo "PostgreSQL is not installed: initdb is not on the PATH or under /usr/lib/postgresql." >&2
    exit 1
fi
bin=$(dirname "$initdb")
folder=$(mktemp -d /tmp/song-postgres-XXXXXX)

# PostgreSQL refuses to run as root.
as_owner() {
    if [ "$(id -u)" -eq 0 ]; then
        (cd "$folder" && runuser -u nobody -- "$@")
    else
        "$@"
    fi
}
clean_up() {
    as_owner "$bin/pg_ctl" -D "$folder/data" -m immediate stop >/dev/null 2>&1 || true
    rm -rf "$folder"
}
trap clean_up EXIT
if [ "$(id -u)" -eq 0 ]; then
    chown nobody "$folder"
fi

as_owner "$bin/initdb" -D "$folder/data" -U postgres -A trust -E UTF8 --no-locale --no-sync >/dev/null
as_owner "$bin/pg_ctl" -D "$folder/data" -l "$folder/log" -w -o "-k $folder -p 5432 -c listen_addresses=''" start >/dev/null

TEST_DATABASE_URL="postgres://postgres@localhost:5432/postgres?host=$folder" "$@"
