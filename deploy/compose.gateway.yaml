# Adds the co-browse gateway, once its wildcard certificate is on the host.
services:
  server:
    environment:
      COBROWSE_GATEWAY_URL: https://${GATEWAY_DOMAIN:?Set GATEWAY_DOMAIN in .env}

  caddy:
    environment:
      GATEWAY_DOMAIN: ${GATEWAY_DOMAIN}
    volumes:
      - ./gateway.caddy:/etc/caddy/sites/gateway.caddy:ro
      - /etc/letsencrypt:/etc/letsencrypt:ro
