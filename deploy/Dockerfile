# Built from the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm AS build
WORKDIR /src
COPY . .
# Installing also builds the server and its pages. Pruning then drops what only the apps need.
RUN npm ci --no-audit --no-fund && npm prune --omit=dev --ignore-scripts

FROM node:22-bookworm-slim
# pg_dump and pg_restore must be of the database's own version, and PostgreSQL's repository has each.
ARG POSTGRES_VERSION=18
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates gnupg postgresql-common \
  && /usr/share/postgresql-common/pgdg/apt.postgresql.org.sh -y \
  && apt-get install -y --no-install-recommends "postgresql-client-$POSTGRES_VERSION" \
  && rm -rf /var/lib/apt/lists/*
WORKDIR /opt/video-desk
COPY --from=build /src/package.json ./
COPY --from=build /src/node_modules node_modules
COPY --from=build /src/bin bin
COPY --from=build /src/dist dist
RUN ln -s /opt/video-desk/bin/video-desk.js /usr/local/bin/video-desk \
  && install -d -m 700 -o node -g node /data
USER node
ENV NODE_ENV=production DATA_DIR=/data PORT=3000
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=20s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then(reply => process.exit(reply.ok ? 0 : 1))"]
CMD ["video-desk", "serve", "--host", "0.0.0.0"]
