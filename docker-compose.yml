services:
  reader:
    build:
      context: .
      dockerfile: backend/Dockerfile
    environment:
      CTC_TRUST_PROXY: 1
      CTC_READER_THREADS: 2
    deploy:
      replicas: 2
      resources:
        limits:
          cpus: '2'
          memory: 1536M
    read_only: true
    restart: unless-stopped
    # Long enough to answer the photos that are queued.
    stop_grace_period: 25s

  proxy:
    image: nginx:stable-alpine
    depends_on:
      reader:
        condition: service_healthy
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./__config/nginx.conf:/etc/nginx/conf.d/default.conf:ro
      - ${CTC_CERTS_DIR:?Set it to the folder that holds fullchain.pem and privkey.pem}:/etc/nginx/certs:ro
    restart: unless-stopped
