# Untested: no Docker engine has built this file. docs/deploy.md says what was tried instead.
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN mkdir /release && npm pack --pack-destination /release

FROM node:24-bookworm-slim
# The routing engine links to libbsd.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends libbsd0 \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /release /release
RUN npm install --global --ignore-scripts /release/*.tgz \
  && rm -rf /release /root/.npm \
  && install --directory --owner node --group node /data

USER node
ENV HOST=0.0.0.0 PORT=8080 DATA_DIR=/data XDG_CACHE_HOME=/data/cache
WORKDIR /data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=2m \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["car-meet-map"]
CMD ["serve"]
