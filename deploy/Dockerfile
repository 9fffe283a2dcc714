FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/package \
  npm install --global /package/workspace-wiki-*.tgz && npm cache clean --force \
  && install -d -o node -g node /data /backups
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data/wiki BACKUP_DIR=/backups IN_CONTAINER=1
VOLUME /data /backups
EXPOSE 4100
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:4100/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["workspace-wiki"]
