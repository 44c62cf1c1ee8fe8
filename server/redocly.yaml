telemetry: off
extends:
  - recommended-strict
rules:
  # The API is private and has no licence.
  info-license: off
  info-license-strict: off
  # MemberEvent describes socket messages, so no operation refers to it.
  no-unused-components: off
