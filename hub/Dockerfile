# Build from the repository root: docker build --file hub/Dockerfile .

# The full image has the compiler that native packages of other workspaces may need.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN --mount=type=cache,target=/root/.npm npm ci
RUN npm run build

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /source/dist/hub .
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 STUN_PORT=3478
USER node
EXPOSE 4000/tcp 3478/udp
HEALTHCHECK --start-period=30s CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "main.mjs"]
