# One Linux host: the server, Caddy for TLS and coturn as the relay. See docs/deploy.md.
name: video-desk

# On the host's network Caddy sees callers' own addresses, and coturn needs no port mapping.
x-service: &service
  network_mode: host
  restart: unless-stopped
  logging:
    driver: local

services:
  server:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      args:
        POSTGRES_VERSION: ${POSTGRES_VERSION:-18}
    # Loopback only, so that it is reached through Caddy alone.
    command: [video-desk, serve, --host, 127.0.0.1]
    env_file: .env
    environment:
      PUBLIC_URL: https://${DESK_DOMAIN:?Set DESK_DOMAIN in .env}
      TURN_URLS: turn:${DESK_DOMAIN}:3478?transport=udp,turn:${DESK_DOMAIN}:3478?transport=tcp
    volumes:
      - data:/data
    read_only: true
    tmpfs: /tmp
    cap_drop: [ALL]

  caddy:
    <<: *service
    image: caddy:2
    environment:
      DESK_DOMAIN: ${DESK_DOMAIN}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data

  coturn:
    <<: *service
    build: relay
    environment:
      DESK_DOMAIN: ${DESK_DOMAIN}
      TURN_SECRET: ${TURN_SECRET:?Set TURN_SECRET in .env}
      HOST_IP: ${HOST_IP:?Set HOST_IP in .env}
      PUBLIC_IP: ${PUBLIC_IP:-}
    # For the firewall rule in relay/start.sh. coturn loses it when it stops being root.
    cap_add: [NET_ADMIN]
    tmpfs: /tmp

volumes:
  data:
  caddy:
