import { execFileSync, spawn } from 'node:child_process'
import dgram from 'node:dgram'
import { once } from 'node:events'
import fs from 'node:fs'
import net, { type AddressInfo } from 'node:net'
import os from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import dnsPacket from 'dns-packet'

const SITE_CONFIG = path.join(__dirname, '../../../__config/nginx.conf')
const TEMP_FOLDERS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']

export const freePort = async () => {
  const server = net.createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

const isListening = async (port: number) => {
  const socket = net.connect(port, '127.0.0.1')
  return once(socket, 'connect').then(() => true, () => false).finally(() => socket.destroy())
}

const makeCertificate = (dir: string) => {
  const subject = ['-subj', '/CN=reader', '-addext', 'subjectAltName=IP:127.0.0.1']
  execFileSync(
    'openssl',
    ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-keyout', 'privkey.pem', '-out', 'fullchain.pem', ...subject],
    { cwd: dir, stdio: 'pipe' },
  )
  return fs.readFileSync(path.join(dir, 'fullchain.pem'))
}

/** Stands in for Docker's name server: every name has the addresses that the list holds at that moment. */
const startNameServer = async (addresses: string[]) => {
  const socket = dgram.createSocket('udp4', (query, client) => {
    const { id, questions } = dnsPacket.decode(query)
    const answers = addresses.map((data) => ({ type: 'A', name: questions[0].name, data }))
    socket.send(dnsPacket.encode({ type: 'response', id, questions, answers }), client.port, client.address)
  })
  await once(socket.bind(0, '127.0.0.1'), 'listening')
  return socket
}

/** Fails if a line to replace has changed, so that nginx can never listen beyond loopback. */
const replaceEach = (text: string, replacements: Record<string, string>) =>
  Object.entries(replacements).reduce((result, [from, to]) => {
    expect(result).toContain(from)
    return result.replaceAll(from, to)
  }, text)

/** Runs the shipped configuration, with only its addresses and its certificates' folder changed. */
export const startNginx = async (readerAddresses: string[], readerPort: number) => {
  const nameServer = await startNameServer(readerAddresses)
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'ctc-nginx-'))
  const ca = makeCertificate(dir)
  const [plainPort, tlsPort] = await Promise.all([freePort(), freePort()])
  const site = replaceEach(fs.readFileSync(SITE_CONFIG, 'utf8'), {
    'resolver 127.0.0.11 ': `resolver 127.0.0.1:${nameServer.address().port} `,
    'reader:4730;': `reader:${readerPort};`,
    'listen 80;': `listen 127.0.0.1:${plainPort};`,
    'listen 443 ': `listen 127.0.0.1:${tlsPort} `,
    '/etc/nginx/certs': dir,
  })
  const tempPaths = TEMP_FOLDERS.map((name) => `${name}_temp_path ${dir}/${name};`).join('\n')
  fs.writeFileSync(path.join(dir, 'nginx.conf'), `daemon off; pid nginx.pid; events {} http { ${tempPaths}\n${site} }`)

  const nginx = spawn('nginx', ['-p', dir, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' })
  const exited = once(nginx, 'exit')
  while (!await isListening(tlsPort)) {
    await Promise.race([sleep(50), exited])
    expect(nginx.exitCode).toBeNull()
  }
  // With nowhere to spool a body, nginx fails any request that it would have written to disk.
  fs.rmdirSync(path.join(dir, 'client_body'))

  const stop = async () => {
    nameServer.close()
    nginx.kill()
    await exited
    fs.rmSync(dir, { recursive: true })
  }

  return { url: `https://127.0.0.1:${tlsPort}`, plainUrl: `http://127.0.0.1:${plainPort}`, ca, stop }
}
