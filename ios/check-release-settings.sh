#!/bin/sh
# A build phase of the app: fails a release when .env lacks an address that it needs.

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

cd "$PROJECT_DIR/.." || exit 1

status=0
for name in LOOKUP_URL APP_STORE_URL; do
  if ! grep -Eqs "^(export +)?$name *= *[\"']?https://[^\"' ]" "${ENVFILE:-.env}"; then
    echo "error: Set $name to an https address in .env. See docs/releasing.md." >&2
    status=1
  fi
done
exit $status
