# Build from the repository's root. Debian, since onnxruntime has no build for Alpine's musl.

FROM node:22-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --ignore-scripts --include-workspace-root --workspace backend --workspace packages
RUN node __scripts/prepare.mjs
RUN npm pkg delete devDependencies workspaces && npm prune --ignore-scripts

FROM node:22-slim
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/backend/src/reader/image/heicWorker.mjs backend/src/reader/image/
COPY --from=build /app/backend/src/reader/ocr/networkWorker.mjs backend/src/reader/ocr/
COPY --from=build /app/mobile/assets/samples mobile/assets/samples
ENV NODE_ENV=production CTC_HOST=0.0.0.0 CTC_PORT=4730
# Without these, the server would start a second process to get them.
ENV MALLOC_ARENA_MAX=1 MALLOC_MMAP_THRESHOLD_=1048576
USER node
EXPOSE 4730
# The server listens only once its models are loaded, so any answer means that it is ready.
HEALTHCHECK --interval=10s --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.CTC_PORT}`, { method: 'OPTIONS' })"]
CMD ["node", "backend/dist/cli.js", "serve"]
