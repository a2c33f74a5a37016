FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /camber ./cmd/camber

FROM debian:stable-slim
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /camber /usr/local/bin/
RUN install -d -o nobody /data/media
USER nobody
ENV LISTEN_ADDR=:8080 MEDIA_DIRECTORY=/data/media
VOLUME /data/media
EXPOSE 8080
ENTRYPOINT ["camber"]
CMD ["serve"]
